export { cancellationPage, invoicePage, type PrintablePage } from './pages';
export type { EmbeddedFonts } from './styles';
