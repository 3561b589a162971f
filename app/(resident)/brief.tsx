export { BriefScreen as default } from '../../ui/brief/BriefScreen';
