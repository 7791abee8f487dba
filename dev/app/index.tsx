import { registerRootComponent } from 'expo';
import { registerApp } from '../../app/src/shell/register-app';
import { ThemeProvider } from '../../app/src/ui';
import { DevPage } from './dev-page';
import { createDevPlatform } from './dev-platform';

// A frame's name says which phone it is. A tab opened on a link, such as an invite, becomes one more device.
if (!window.name && location.pathname !== '/') window.name = 'Laptop';

if (window.name) registerApp(createDevPlatform(window.name));
else
  registerRootComponent(() => (
    <ThemeProvider>
      <DevPage />
    </ThemeProvider>
  ));
