import type { Sharing } from '@vault/core';
import { type EventFormValues, eventFormSchema } from '@vault/core/calendar';
import { validateWith } from '../../shared/form';

/** Shared by the form and its parts. `withForm` reads `defaultValues` only for its type. */
export const EVENT_FORM_OPTIONS = {
  defaultValues: {} as EventFormValues & { sharing: Sharing },
  ...validateWith(eventFormSchema),
};
