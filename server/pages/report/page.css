@page {
  size: landscape;
  margin: 14mm;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    color: #5b6472;
    font:
      8pt system-ui,
      sans-serif;
  }
}
@media screen {
  main {
    padding: 14mm;
  }
}

* {
  margin: 0;
}
body {
  color: #14161a;
  font:
    9pt/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
h1,
.figures dd {
  font-size: 20pt;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.025em;
}
.label {
  font-size: 7.5pt;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
.label,
.muted,
dt,
td p {
  color: #5b6472;
}

.figures {
  display: flex;
  justify-content: space-between;
  margin-top: 14pt;
  padding: 10pt 16pt;
  border: 1px solid #dfe2e8;
  border-radius: 12pt;
}
.tallies {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2pt 12pt;
}
.tallies,
.none,
table {
  margin-block: 12pt;
}

table {
  width: 100%;
  border-collapse: collapse;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 5pt 12pt 5pt 0;
  border-bottom: 1px solid #dfe2e8;
  text-align: left;
  vertical-align: top;
  overflow-wrap: anywhere;
}
th {
  border-color: #14161a;
}
th,
.brief {
  white-space: nowrap;
}
.brief {
  width: 1%;
}
.person,
.what {
  width: 19%;
}
.sent {
  width: 12%;
}
