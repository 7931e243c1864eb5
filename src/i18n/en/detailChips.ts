export const detailChips = {
  dish: { title: 'Dish', label: 'Name of the dish' },
  supplier: { title: 'Supplier', label: 'Name of the supplier' },
  probe: { title: 'Probe', label: 'Probe or unit label' },
  note: { title: 'Note', label: 'Anything worth recording' },
  noteAdded: 'Note added',
  photo: {
    title: 'Photo',
    added: 'Photo added',
    preview: 'The photo for this check',
    retake: 'Retake',
    remove: 'Remove',
    errors: {
      denied: 'Trivet isn’t allowed to use the camera. You can still save.',
      too_large: 'That photo is larger than 2 MB. Please take it again.',
      unavailable: 'The camera isn’t available. You can still save.',
      failed:
        'The photo couldn’t be changed. Free up some space on this device, then try again.',
    },
  },
} as const;
