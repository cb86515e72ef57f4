@page {
  margin: 10mm 14mm;
}
body {
  margin: 0;
  color: #14161a;
  font:
    10.5pt/1.4 Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
section {
  display: flex;
  align-items: center;
  gap: 8mm;
  padding: 7mm 0;
  border-bottom: 1px dashed #5b6472;
  break-inside: avoid;
}
svg {
  flex: none;
  width: 34mm;
  height: 34mm;
}
h2,
p {
  margin: 0 0 1.5mm;
}
h2 {
  font-size: 15pt;
  line-height: 1.2;
}
.label {
  font-size: 8.5pt;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
.address {
  margin: 0;
  font:
    8pt ui-monospace,
    monospace;
}
