import { FEATURES } from '../../app/src/shell/features';

// The accessibility tests read these lists, so that they fail when a new screen or kind is missing from the tour.
globalThis.testScreenNames = FEATURES.flatMap(({ tab, screens, signedOutScreens }) => [
  ...(tab ? [tab.name] : []),
  ...Object.keys({ ...screens, ...signedOutScreens }),
]);
globalThis.testKindViews = FEATURES.flatMap(({ kindViews = [] }) =>
  kindViews.map(({ kind, Form }) => ({ kindName: kind.name, side: kind.side, hasForm: Form !== undefined })),
);
