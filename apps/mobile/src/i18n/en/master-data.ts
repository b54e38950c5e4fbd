export const masterData = {
  deactivate: 'Deactivate',
  deactivation: {
    title: 'Deactivate {{name}}?',
    noLoads: '{{name}} has no unfinished loads and will get no new ones. You can undo this at any time.',
    loads_one: '{{name}} has 1 unfinished load. It stays assigned until a dispatcher moves it.',
    loads_other: '{{name}} has {{count}} unfinished loads. They stay assigned until a dispatcher moves them.',
    moreLoads: 'and {{count}} more',
  },
  customers: {
    add: 'Add customer',
    emptyTitle: 'No customers yet',
    emptyMessage: 'Add the first company that orders concrete from you.',
  },
  sites: {
    add: 'Add site',
    emptyTitle: 'No sites yet',
    emptyMessage: 'Add the place where this customer pours.',
    chooseCustomerFirst: 'Choose a customer first',
  },
} as const;
