export const photos = {
  add: 'Add a photo',
  change: 'Change the photo',
  explanation: 'A photo helps you tell your medicines apart. It is stored encrypted on this phone.',
  camera: 'Take a photo',
  library: 'Choose from your photos',
  remove: 'Remove the photo',
  enlarge: 'Enlarge the photo of {{medicineName}}',
  description: 'Photo of {{medicineName}}',
  cameraDenied: {
    title: 'Dosewren can’t use the camera',
    message: 'You can allow it in your phone’s settings, or choose a photo that you already have.',
  },
  importFailed: {
    title: 'That photo could not be added',
    message: 'Please try again, or choose another photo.',
  },
} as const;
