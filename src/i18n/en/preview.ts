export const preview = {
  title: 'Preview',
  subtitle_one: '{{template}} · {{count}} page',
  subtitle_other: '{{template}} · {{count}} pages',
  changeTemplate: 'Change template',
  loading: 'Preparing your PDF',
  share: 'Share PDF',
  save: 'Save to Files',
  saved: 'PDF saved',
  proNotice: 'Free to try. Sharing needs Pro.',
  renderFailed: {
    title: "Couldn't show the preview",
    message: 'Your CV is safe. Check that your phone has some free space, then try again.',
  },
  exportFailed: {
    share: "Couldn't share the PDF.",
    save: "Couldn't save the PDF.",
  },
  missingName: {
    notice: 'Add your name to share the PDF.',
    title: 'Add your name first',
    message: 'It goes at the top of the first page and in the file name.',
    action: 'Add name',
  },
  invalidField: {
    notice: '{{field}} needs a fix before you share.',
    title: 'Check this field: {{field}}',
    action: 'Fix it',
  },
  missingPhoto: {
    notice: "Your photo isn't on this phone yet, so it's missing from the PDF.",
    title: "Your photo isn't here yet",
    message:
      'It arrives when this phone and the one you added it on are online. You can also pick the photo again in the editor.',
    action: 'Continue without photo',
    retryFailed: "The photo couldn't be downloaded yet.",
  },
  unsupportedCharacters: {
    notice: "These characters can't be printed and are left out: {{characters}}",
    title: 'Some characters are left out',
    message: "The PDF can't show these:\n{{characters}}",
    action: 'Continue without them',
    truncated: '{{characters}} and {{count}} more',
  },
};
