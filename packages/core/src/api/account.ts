import { byId, endpoint } from './endpoint';

export const accountApi = {
  exportAll: endpoint({
    method: 'GET',
    path: '/account/export.zip',
    summary:
      'Everything that is kept for this account, and for the operators that it runs, in one archive',
    access: 'signedIn',
    download: 'application/zip',
  }),
  exportOperator: endpoint({
    method: 'GET',
    path: '/operators/:id/export.zip',
    summary: 'Everything that is kept for an operator, in one archive. For admins',
    access: 'signedIn',
    params: byId,
    download: 'application/zip',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/account',
    summary: "Erase the account for good. An operator's only admin must hand it over first",
    access: 'signedIn',
  }),
};
