import { endpoint } from './endpoint';

export const accountApi = {
  exportAll: endpoint({
    method: 'GET',
    path: '/account/export.zip',
    summary: 'Everything that is kept for this account, in one archive',
    access: 'signedIn',
    download: 'application/zip',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/account',
    summary: "Erase the account for good. An operator's only admin must hand it over first",
    access: 'signedIn',
  }),
};
