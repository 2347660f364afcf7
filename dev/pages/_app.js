import Page from '../../pages/_app';

export default Page;
