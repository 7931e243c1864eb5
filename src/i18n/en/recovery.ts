export const recovery = {
  title: 'Something went wrong',
  message:
    'Every check and cooling reading you’ve saved is safe on this device.',
  restart: 'Restart Trivet',
} as const;
