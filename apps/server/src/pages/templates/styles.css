* {
  box-sizing: border-box;
  margin: 0;
}

html {
  min-height: 100%;
  background: linear-gradient(var(--groundTop), var(--groundBottom));
}

body {
  max-width: 46rem;
  margin: auto;
  padding: 1.5rem 1rem;
  color: var(--ink);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.1875rem;
  break-after: avoid;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

article ul {
  display: grid;
  gap: 0.5rem;
  padding-left: 1.25rem;
}

footer a {
  display: inline-block;
  margin-top: 1.5rem;
  padding: 0.75rem 0;
  color: var(--muted);
  font-size: 0.875rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  margin-bottom: 2rem;
  font-weight: 600;
}

.lead {
  margin-top: 0.5rem;
  color: var(--muted);
}

.button {
  display: inline-block;
  margin-top: 1rem;
  padding: 0.75rem 1.5rem;
  border-radius: 2rem;
  background: var(--primary);
  color: var(--onAccent);
  font-weight: 600;
  text-decoration: none;
}

.button:hover,
.button:active {
  opacity: 0.85;
}

.card {
  padding: 1rem;
  border: 1px solid var(--line);
  border-radius: 18px;
  background: var(--card);
}

.notes {
  white-space: pre-wrap;
}

.tinted {
  --track: var(--onLight);
}

.timeline {
  display: grid;
  grid-template-columns: fit-content(30%) 1fr;
  align-items: center;
  gap: 0.5rem 1rem;
  margin-top: 1.5rem;
  color: var(--muted);
  font-size: 0.875rem;
  break-inside: avoid;
}

.lane-name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.lane {
  position: relative;
  height: 1rem;
  border-radius: 5px;
  background: var(--well);
  print-color-adjust: exact;
}

.lane i {
  position: absolute;
  min-width: 3px;
  height: 100%;
  border-right: 1px solid transparent;
  border-radius: 5px;
  background: var(--track) padding-box;
}

.axis {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
  font-size: 0.75rem;
}

.steps {
  display: grid;
  grid-template-columns: fit-content(30%) 1fr;
  column-gap: 1rem;
  padding-block: 0;
}

.steps li {
  display: grid;
  grid-column: span 2;
  grid-template-columns: subgrid;
  padding: 1rem 0;
  break-inside: avoid;
}

.steps li + li {
  border-top: 1px solid var(--line);
}

.when {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.when small {
  display: block;
  color: var(--muted);
  font-weight: 400;
}

.what {
  padding-left: 0.75rem;
  border-left: 4px solid var(--track, var(--line));
}

.what p {
  margin-top: 0.25rem;
  font-size: 0.875rem;
}

.details {
  color: var(--muted);
}

@media screen and (prefers-color-scheme: dark) {
  .tinted {
    --track: var(--onDark);
  }
}

@page {
  margin: 15mm;
}

@media print {
  html {
    background: none;
    color-scheme: light;
    font-size: 10.5pt;
  }

  body {
    max-width: none;
    padding: 0;
  }

  .button,
  footer {
    display: none;
  }

  .brand {
    margin-bottom: 1rem;
  }

  .card {
    padding: 0;
    border: 0;
    background: none;
  }

  .steps li {
    padding: 0.5rem 0;
  }
}
