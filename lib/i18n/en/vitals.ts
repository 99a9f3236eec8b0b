export const vitals = {
  names: {
    bloodPressure: 'Blood pressure',
    bloodSugar: 'Blood sugar',
    hba1c: 'HbA1c',
    cholesterol: 'Cholesterol',
    weight: 'Weight',
    heartRate: 'Heart rate',
    oxygenSaturation: 'Oxygen saturation',
    temperature: 'Temperature',
  },
  range: {
    closed: '{{min}}–{{max}}',
    signed: '{{min}} to {{max}}',
    atLeast: 'at least {{min}}',
    atMost: 'up to {{max}}',
    pair: '{{first}} over {{second}}',
    systolicOnly: 'systolic {{range}}',
    diastolicOnly: 'diastolic {{range}}',
  },
} as const;
