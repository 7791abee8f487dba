import { loginKind } from '@vault/core/logins';
import KeyRound from 'lucide-react-native/icons/key-round';
import { DetailPlaceholder } from '../../shared/detail-placeholder';
import type { Feature } from '../../shared/feature';
import { defineKindView } from '../../shared/records/kind-view';
import { GeneratorScreen } from './generator';
import { HealthScreen } from './health-screen';
import { ImportLoginsScreen } from './import-logins-screen';
import { LoginDetail } from './login-detail';
import { LoginForm } from './login-form';
import { describeLogin, LoginThumbnail } from './login-row';
import { LoginsGuard } from './logins-guard';
import { LoginsScreen } from './logins-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'password-generator': undefined;
    'password-health': undefined;
    'import-logins': undefined;
  }
}

export const loginsFeature: Feature = {
  tab: { name: 'logins', label: 'Logins', icon: KeyRound, Root: LoginsScreen, DetailPlaceholder, Guard: LoginsGuard },
  screens: {
    'password-generator': GeneratorScreen,
    'password-health': HealthScreen,
    'import-logins': ImportLoginsScreen,
  },
  kindViews: [
    defineKindView({
      kind: loginKind,
      label: 'Login',
      icon: KeyRound,
      getSubtitle: ({ data }) => describeLogin(data),
      Thumbnail: LoginThumbnail,
      Detail: LoginDetail,
      Form: LoginForm,
      unshareAdvice: 'They may still know this password. Change it to keep them out.',
    }),
  ],
};
