import { renderLabelPage } from './labelSheet';

it('escapes markup in a location name', () => {
  expect(renderLabelPage(['R&D <Lab> "Süd"'])).toContain('R&#38;D &#60;Lab&#62; &#34;Süd&#34;');
});

it('fits the longest possible name in a QR code', () => {
  expect(renderLabelPage(['🔧'.repeat(120)])).toContain('<svg');
});
