import { openApprovalAlert } from '@vault/core/devices';
import type { Feature } from '../../shared/feature';
import { ApprovalBanner, PendingRequests } from './approval-lists';
import { ApprovalScreen, HandledAlertScreen } from './approval-screen';
import { FamilyDevices, MemberDevices } from './device-lists';
import { DeviceScreen } from './device-screen';
import { DevicesLink, DevicesScreen } from './devices-screen';
import { LinkDeviceScreen } from './link-device-screen';
import { LostDeviceScreen } from './lost-device-screen';
import { RenameDeviceScreen } from './rename-device-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'link-device': undefined;
    approval: { id: string };
    'handled-alert': { id: string };
    devices: undefined;
    device: { id: string };
    'rename-device': { id: string };
    'lost-device': { id: string };
  }
}

export const devicesFeature: Feature = {
  screens: {
    'link-device': LinkDeviceScreen,
    approval: ApprovalScreen,
    'handled-alert': HandledAlertScreen,
    devices: DevicesScreen,
    device: DeviceScreen,
    'rename-device': RenameDeviceScreen,
    'lost-device': LostDeviceScreen,
  },
  slots: {
    banner: ApprovalBanner,
    familyHeader: PendingRequests,
    familySection: FamilyDevices,
    settingsLink: DevicesLink,
    recordSection: MemberDevices,
  },
  async openNotification(reference, { session, navigation }) {
    const result = await openApprovalAlert(session, reference);
    if (result === 'unknown') return false;
    navigation.openScreen(result === 'first-open' ? 'approval' : 'handled-alert', { id: reference });
    return true;
  },
};
