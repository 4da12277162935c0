export { cancellationPage, invoicePage, PAGES, periodPages, type PrintablePage } from './pages';
export type { EmbeddedFonts } from './styles';
export { html, type Markup } from './markup';
