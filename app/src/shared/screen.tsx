import { ScreenFrame, type ScreenFrameProps } from '../ui';
import { useNavigation } from './navigation';

/** A `ScreenFrame` whose back button follows the navigation. */
export function Screen(props: ScreenFrameProps) {
  return <ScreenFrame onBack={useNavigation().goBack} {...props} />;
}
