export const drafting = {
  note: {
    title: 'New ticket',
    editTitle: 'Your note',
    type: 'Ticket type',
    placeholder: 'Say what’s extra, how much, how long, and why.',
    hint: 'Type it, or use the mic on your keyboard. Customers never see it.',
    job: 'Job and customer',
    recentJobs: 'Recent jobs',
    draft: 'Draft with AI',
    writeMyself: 'Write it myself',
    drafting: 'Drafting and checking your numbers…',
    offline: 'AI needs a connection',
    empty: 'Say what changed first.',
    consentTitle: 'Send your note to AI?',
    consentBody:
      'To write a draft, Sayslip sends your note and the ticket type to {{provider}}. The job and customer fields, lines and photos are not sent.',
    consentAllow: 'Allow and draft',
    consentRefuse: 'Not now',
    failures: {
      failed:
        'The draft didn’t come through, and it wasn’t counted. Your note is saved. Try again.',
      noReply:
        'No reply came. Your note is saved. Try again: if a draft was counted, you get that one.',
      unreachable:
        'AI needs a connection. Your note is saved. Try again when you have a signal.',
      rateLimited:
        'That’s a lot of tries in a short time. Your note is saved. Try again in a while.',
    },
  },
  review: {
    title: 'Review draft',
    yourNote: 'Your note',
    earlierNote:
      'This draft was made and counted before your last changes. Edit it, or discard it and draft again.',
    allKept_one: '1 quantity kept',
    allKept_other: 'All {{count}} quantities kept',
    nothingToCheck: 'No quantities to check',
    nothingToCheckBody:
      'Your note has no quantities. Read the draft before your customer does.',
    readIt: 'Read the draft before your customer does.',
    checkQuantities: 'Check quantities',
    checkWording: 'Check the wording',
    findings: {
      dropped: '“{{said}}” is in your note but not in the draft.',
      changed: 'You said “{{said}}”, but the draft says “{{wrote}}”.',
      unit: 'The unit changed: you said “{{said}}”, but the draft says “{{wrote}}”.',
      swapped:
        'Numbers look swapped: the draft has “{{wrote}}” where you said “{{said}}”.',
      invented: '“{{wrote}}” is in the draft but not in your note.',
      price:
        '“{{wrote}}” is a price, which belongs on a line and not in the wording.',
      legal: '“{{wrote}}” is legal wording that you didn’t say.',
      limitLost: 'Your limit “{{said}}” is not in the draft.',
    },
    prices:
      'Prices stay out of the wording. Enter {{prices}} on a line in the next step.',
    askReason: 'Why does it cost more?',
    noReason: 'Your note doesn’t say why this costs more.',
    addReason: 'Add a reason',
    edit: 'Edit',
    editDraft: 'Edit draft',
    doneEditing: 'Done editing',
    accept: 'Accept',
    acceptAnyway: 'Accept anyway',
    replaceTitle: 'Replace the ticket’s wording?',
    replaceBody:
      'This draft takes the place of what is written there now. Lines and photos stay.',
    replaceConfirm: 'Replace',
    discard: 'Discard',
    discardTitle: 'Discard this draft?',
    discardBody:
      'It still counts as one of this month’s drafts. Your note is kept.',
    discardConfirm: 'Discard draft',
  },
} as const;
