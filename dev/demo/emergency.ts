import { createRecord } from '@vault/core';
import { emergencyContactKind, medicalKind } from '@vault/core/emergency';
import type { DemoFamily } from './family';

const DOCTOR = { doctorName: 'Dr Hale, Park Surgery', doctorPhone: '0113 496 0142' };

export async function addDemoEmergency({ ada, ben, zara, grandmaId }: DemoFamily): Promise<void> {
  const neighbor = await createRecord(ada, emergencyContactKind, {
    name: 'Priya Shah',
    role: 'Neighbour',
    phones: [{ label: 'Mobile', number: '07700 900461' }],
    notes: 'Has our spare key.',
  });
  await createRecord(ben, emergencyContactKind, {
    name: 'Park Surgery',
    role: 'Family doctor',
    phones: [
      { label: 'Reception', number: DOCTOR.doctorPhone },
      { label: 'Out of hours', number: '0113 496 0199' },
    ],
  });
  await createRecord(ada, medicalKind, {
    ...DOCTOR,
    personId: zara.memberId,
    bloodGroup: 'O+',
    allergies: 'Peanuts',
    medicines: 'Adrenaline pen, in her school bag',
    conditions: 'Mild asthma',
    cardContactIds: [neighbor.id],
  });
  await createRecord(ada, medicalKind, {
    ...DOCTOR,
    personId: grandmaId,
    bloodGroup: 'A+',
    allergies: 'Penicillin',
    medicines: 'Amlodipine 5 mg, each morning',
    conditions: 'High blood pressure',
    insurer: 'Millbrook Health',
    policyNumber: 'MH-204817',
  });
}
