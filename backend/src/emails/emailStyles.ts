const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Inline styles, because several mail clients drop style sheets. */
export const styles = {
  body: { margin: 0, padding: '16px 8px', background: '#F3F3F5' },
  frame: {
    maxWidth: '520px',
    margin: '0 auto',
    overflow: 'hidden',
    borderRadius: '24px',
    background: '#FFFFFF',
    color: '#111111',
    font: `15px/22px ${FONT_FAMILY}`,
    overflowWrap: 'anywhere',
  },
  header: {
    padding: '24px 20px',
    backgroundColor: '#C21A1A',
    backgroundImage: 'linear-gradient(200deg, #D5201F, #9C1012)',
    color: '#FFFFFF',
  },
  brand: { margin: '0 0 20px', fontSize: '20px', fontWeight: 700, textTransform: 'lowercase' },
  heading: { margin: 0, fontSize: '26px', lineHeight: '32px' },
  route: { margin: '4px 0 0', fontSize: '17px' },
  content: { padding: '8px 20px 24px' },
  button: {
    display: 'block',
    margin: '20px 0 8px',
    padding: '17px 20px',
    borderRadius: '24px',
    background: '#E60000',
    color: '#FFFFFF',
    fontSize: '17px',
    fontWeight: 700,
    textAlign: 'center',
    textDecoration: 'none',
  },
  card: { margin: '20px 0', padding: '16px', border: '1px solid #ECECEF', borderRadius: '24px' },
  title: { margin: 0, fontSize: '17px', fontWeight: 700 },
  caption: {
    margin: '2px 0',
    fontWeight: 400,
    color: '#5F6673',
    fontSize: '13px',
    lineHeight: '18px',
  },
  centered: { textAlign: 'center' },
  qrCode: { borderRadius: '12px' },
  codes: {
    marginTop: '12px',
    padding: '4px 16px 12px',
    borderRadius: '16px',
    background: '#F3F3F5',
  },
  code: { marginTop: '8px', fontWeight: 600 },
  table: { width: '100%', margin: '8px 0', borderCollapse: 'collapse', font: 'inherit' },
  label: { padding: '6px 0', color: '#5F6673' },
  total: { padding: '10px 0 0', borderTop: '1px solid #ECECEF', fontSize: '18px', fontWeight: 700 },
  footer: { marginTop: '28px' },
  link: { color: '#D10A0A' },
};

/** For the clients that keep style sheets. The QR code has its own white background. */
export const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  body { background: #111114 !important; }
  .frame { background: #1C1C21 !important; color: #F5F5F7 !important; }
  .card, .card td { border-color: #2E2E36 !important; }
  .codes { background: #2A2A31 !important; }
  .muted { color: #A1A6B0 !important; }
  .muted a { color: #FF7A73 !important; }
}`;
