import * as z from 'zod';
import { defineKind } from './kind';

/** The text fields, in display order. */
export const MEDICAL_FIELD_LABELS = {
  bloodGroup: 'Blood group',
  allergies: 'Allergies',
  medicines: 'Medicines',
  conditions: 'Conditions',
  doctorName: 'Doctor',
  doctorPhone: 'Doctor’s phone',
  insurer: 'Insurance',
  policyNumber: 'Policy or health number',
  notes: 'Notes',
} as const;

export type MedicalField = keyof typeof MEDICAL_FIELD_LABELS;
export const MEDICAL_FIELDS = Object.keys(MEDICAL_FIELD_LABELS) as MedicalField[];

export const BLOOD_GROUPS = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'] as const;

const textSchema = z.string().trim().default('');

export const medicalKind = defineKind({
  name: 'medical',
  side: 'vault',
  schema: z.looseObject({
    personId: z.string().min(1, 'Choose who this is about'),
    bloodGroup: textSchema,
    allergies: textSchema,
    medicines: textSchema,
    conditions: textSchema,
    doctorName: textSchema,
    doctorPhone: textSchema,
    insurer: textSchema,
    policyNumber: textSchema,
    notes: textSchema,
    /** What the printed card shows: names of the fields above, or "birthDate". */
    cardFields: z.array(z.string()).default(['bloodGroup', 'allergies', 'medicines', 'conditions']),
    cardContactIds: z.array(z.string()).default([]),
  }),
  defaultSharing: 'everyone',
  getTitle: () => 'Medical information',
  getSearchText: (data) => MEDICAL_FIELDS.map((field) => data[field]).join('\n'),
});
