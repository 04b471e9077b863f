export const account = {
  signIn: {
    title: 'Sign in or sign up',
    intro: 'We’ll email you a code. There is no password.',
    email: 'Email',
    sendCode: 'Send code',
    checkEmail: 'Check your email',
    codeSent: 'Enter the 6-digit code we sent to {{email}}.',
    code: 'Sign-in code',
    submit: 'Sign in',
    otherEmail: 'Use another email',
    resend: 'Resend code',
    resendIn: 'Resend in 0:{{seconds}}',
    offline: 'Connect to sign in',
    offlineBody: 'After that, Sayslip works without a signal.',
    expired: 'Please sign in again. Your tickets are safe on this phone.',
    errors: {
      badEmail: 'Enter an email address, like name@example.com.',
      shortCode: 'Enter all 6 digits.',
      wrong_code: 'That code isn’t right. Check the latest email.',
      code_expired: 'That code no longer works. Ask for a new one.',
      rate_limited: 'Too many tries. Wait {{minutes}} min, then try again.',
      mail_failed:
        'The email could not be sent. Check the address and try again.',
      unreachable: 'Connect to sign in. Sayslip can’t be reached right now.',
      failed: 'Signing in didn’t work. Try again.',
    },
  },
  settings: {
    title: 'Settings',
    business: 'Your business',
    businessHint:
      'Printed at the top of each PDF. Tickets already approved stay as they were.',
    logo: 'Logo',
    addLogo: 'Add logo',
    changeLogo: 'Change logo',
    pricing: 'Pricing',
    defaultTax: 'Default tax %',
    currency: 'Currency',
    plan: 'AI drafts',
    seePlans: 'See plans',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody: 'Your tickets will be here when you sign in again.',
    unsent_one:
      '1 ticket has not synced yet. It stays on this phone, and syncs when you sign in again.',
    unsent_other:
      '{{count}} tickets have not synced yet. They stay on this phone, and sync when you sign in again.',
    signOutFailed:
      'Your latest changes could not be saved, so you are still signed in. Free some space and try again.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'This erases every ticket, signature and photo, here and on our server. It can’t be undone.\n\nStore billing continues until you cancel your subscription in the store.',
    deleteConfirm: 'Delete everything',
    deleteFailed:
      'Deleting your account needs a connection. Check yours and try again.',
  },
  plans: {
    title: 'Plans',
    free: 'Free plan',
    paid: '{{allowance}} a month',
    resets: 'Resets on {{date}}.',
    noteSaved: 'Your note is saved.',
    renews: 'Your plan renews on {{date}}.',
    ends: 'Your plan ends on {{date}}.',
    changes: 'Changes to {{allowance}} drafts a month on {{date}}.',
    tiers: 'Monthly plans',
    tier: '{{allowance}} drafts a month',
    perMonth: 'a month',
    current: 'Current plan',
    subscribe: 'Subscribe for {{price}} a month',
    upgrade: 'Upgrade for {{price}} a month',
    downgrade: 'Downgrade to {{price}} a month',
    keep: 'Keep this plan for {{price}} a month',
    alwaysFree: 'Tickets, signatures and PDFs are always free.',
    renewal:
      'A plan is optional, and renews monthly until you cancel in your store account. Upgrades start now; downgrades start at the next renewal.',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    terms: 'Terms',
    privacy: 'Privacy',
    loading: 'Getting prices from the store',
    offline: 'Plans need a connection',
    offlineBody: 'Connect to see prices or change your plan.',
    loadFailed: 'The store didn’t send its prices.',
    stores: { apple: 'the App Store', google: 'Google Play' },
    otherStore:
      'You subscribe through {{store}}. Your plan works here too; change or cancel it there.',
    onHold:
      'Your plan is on hold in {{store}}. Check your payment method there to bring it back.',
    outcomes: {
      granted: 'Your plan is up to date.',
      pending:
        'Your purchase is pending. The plan starts by itself once the store confirms payment.',
      unconfirmed:
        'The store has your purchase. We can’t confirm it just now, and will keep trying by ourselves.',
      otherAccount:
        'This subscription belongs to another Sayslip account. Sign in with that email to use it.',
      refused:
        'The store’s receipt could not be accepted. Your plan has not changed.',
      notLive:
        'Nothing to restore. This store account has no active subscription.',
      storeFailed: 'The store could not complete that. Nothing has changed.',
      linkFailed: 'That page could not be opened.',
    },
  },
} as const;
