import PageDocument from '../../pages/_document';

export default PageDocument;
