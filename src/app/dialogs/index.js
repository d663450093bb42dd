export {ConfirmDialog} from './ConfirmDialog';
export {Dialog, FOOTER_BUTTON_STYLE} from './Dialog';
export {KeypadDialog} from './KeypadDialog';
export {MenuDialog} from './MenuDialog';
export {NameDialog} from './NameDialog';
export {NoticeDialog} from './NoticeDialog';
export {useUnitMenuItems} from './useUnitMenuItems';
