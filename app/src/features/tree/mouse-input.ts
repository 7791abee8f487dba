import type { Unsubscribe } from '@vault/core';
import type { View } from 'react-native';
import type { PanZoomController } from './pan-zoom-controller';

export type WatchMouseInput = (view: View, controller: PanZoomController) => Unsubscribe | undefined;

/** A phone has only touches, which the controller's pan handlers receive. */
export const watchMouseInput: WatchMouseInput = () => undefined;
