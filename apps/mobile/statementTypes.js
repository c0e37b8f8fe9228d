// The kinds of file for which a phone offers the app, under Share and "Open with".

// Not text/plain: expo-sharing takes such a share for a message, and drops its file.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/xml',
  'application/csv',
  'application/xml',
  'application/pdf',
  'application/x-ofx',
  'application/vnd.intu.qfx',
  'application/qif',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // What Android calls a file whose ending it does not know, such as .ofx.
  'application/octet-stream',
];

const OWN_TYPE = 'app.financehabit.statement';
const MOST_SHARED_FILES = 36;

module.exports = {
  infoPlist: {
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Bank statement',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          'public.comma-separated-values-text',
          'public.tab-separated-values-text',
          'public.xml',
          'com.adobe.pdf',
          'com.microsoft.excel.xls',
          'org.openxmlformats.spreadsheetml.sheet',
          OWN_TYPE,
        ],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: OWN_TYPE,
        UTTypeDescription: 'Bank statement',
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['ofx', 'qfx', 'qif', 'sta', 'mt940'],
        },
      },
    ],
    // The app then gets a copy, which it may erase.
    LSSupportsOpeningDocumentsInPlace: false,
  },
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
  sharing: (appId) => ({
    ios: {
      enabled: true,
      appGroupId: `group.${appId}`,
      activationRule: { supportsFileWithMaxCount: MOST_SHARED_FILES },
    },
    android: {
      enabled: true,
      singleShareMimeTypes: MIME_TYPES,
      multipleShareMimeTypes: MIME_TYPES,
    },
  }),
};
