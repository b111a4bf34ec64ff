export {default as AppTabBar} from './AppTabBar';
export {default as MoreDrawer} from './MoreDrawer';
