export const conflict = {
  editedElsewhere: {
    title: 'Edited on another phone',
    message:
      "“{{title}}” has two versions. Keep yours, or reload the other phone's. The one you don't choose is deleted.",
    mine: 'Keep mine',
    theirs: 'Reload',
  },
  deletedElsewhere: {
    title: 'Deleted on another phone',
    message: '“{{title}}” was deleted on another phone, but you have changes to it on this one.',
    mine: 'Keep as a new CV',
    theirs: 'Delete it here too',
  },
  editedBeforeDeletion: {
    title: 'Newer edits on another phone',
    message:
      "You deleted “{{title}}” here, but it has edits from another phone that you haven't seen.",
    mine: 'Delete anyway',
    theirs: 'Keep the CV',
  },
  thisPhone: 'This phone',
  otherPhone: 'Other phone',
  deleted: 'Deleted',
  changedAt: {
    today: 'Today, {{time}}',
    yesterday: 'Yesterday, {{time}}',
    other: '{{date}}, {{time}}',
  },
  differences: 'What differs',
  parts: { template: 'Template', photo: 'Photo' },
  unsavedEdits: '“{{choice}}” also discards your unsaved changes.',
  later: 'Decide later',
  review: 'Choose what to keep',
};
