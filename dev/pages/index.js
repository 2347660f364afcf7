import BrowserApp from '../../pages';

export default BrowserApp;
