import {Screen, ScreenHeader} from '~components/common';
import {ScreenBannerContext} from '~context/ScreenBannerContext';

/** The frame of a screen that is shown in place of a navigator. */
const SessionScreen = ({subtitle, ...props}) => (
  <ScreenBannerContext value={null}>
    <Screen
      header={<ScreenHeader title="Crewslip" subtitle={subtitle} />}
      {...props}
    />
  </ScreenBannerContext>
);

export default SessionScreen;
