/** In CSS pixels. */
export const PRINTED_IMAGE_SIZE = { width: 290, height: 250 };

// Everything that carries meaning is black text or a border, because backgrounds may not print.
export const PRINT_STYLES = `
@page { size: A4; margin: 13mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 18pt/1.3 system-ui, sans-serif; color: black; overflow-wrap: anywhere; }
h1 { font-size: 30pt; line-height: 1.15; }
h2 { font-size: 20pt; }
p, ul { margin-top: 6pt; }
section { break-inside: avoid; margin-top: 11pt; padding-top: 11pt; border-top: 1.5pt solid; }
.warning { padding: 6pt 10pt; border: 3pt solid; border-radius: 8pt; font-weight: bold; }
.step { display: flex; gap: 12pt; }
.tick-box { flex: none; width: 30pt; height: 30pt; border: 2.5pt solid; border-radius: 5pt; }
.text { flex: 1; }
.instruction { font-size: 20pt; }
svg {
  flex: none; overflow: hidden; box-sizing: content-box;
  width: ${PRINTED_IMAGE_SIZE.width}px; height: ${PRINTED_IMAGE_SIZE.height}px;
  border: 1.5pt solid; border-radius: 10pt;
}
`;
