import { createPlatform } from './src/platform/create-platform';
import { registerApp } from './src/shell/register-app';

registerApp(createPlatform());
