export {Licences} from './Licences';
export {Settings} from './Settings';
