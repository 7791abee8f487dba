import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { ListRow } from '../../ui';
import { HelpScreen } from './help-screen';
import { ReportScreen } from './report-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    help: undefined;
    'report-content': undefined;
  }
}

function HelpLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={LifeBuoy}
      title="Help"
      subtitle="Answers, and reporting content"
      onPress={() => openScreen('help')}
    />
  );
}

export const helpFeature: Feature = {
  screens: { help: HelpScreen, 'report-content': ReportScreen },
  slots: { settingsLink: HelpLink },
};
