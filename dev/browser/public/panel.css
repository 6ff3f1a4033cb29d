* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #e9e6e2;
  color: #1c1917;
  font:
    14px/1.35 Roboto,
    system-ui,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
a {
  color: #a63a17;
  font-weight: 600;
}
small {
  display: block;
  color: #57534e;
  font-size: 12px;
}
pre {
  margin: 6px 0 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
summary,
button,
select {
  cursor: pointer;
}
button,
select,
input:not([type='checkbox']) {
  height: 30px;
  padding: 0 8px;
  border: 1px solid #a8a29e;
  border-radius: 5px;
  background: white;
  color: inherit;
  font: inherit;
  white-space: nowrap;
}
button:hover {
  background: #f4f2f0;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
input[type='checkbox'] {
  width: 17px;
  height: 17px;
  accent-color: #a63a17;
}
input[type='number'] {
  width: 110px;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 20px;
  max-width: 1560px;
  margin: auto;
  padding: 16px;
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #1c1917;
  border-radius: 50px;
  background: white;
}
.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 135px;
  width: 120px;
  border-radius: 16px;
  background: #1c1917;
  pointer-events: none;
}
.phone::before {
  top: 9px;
  height: 30px;
}
.phone::after {
  bottom: 8px;
  height: 5px;
}

@media (min-width: 960px) and (min-height: 890px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

main {
  display: grid;
  flex: 1 1 480px;
  gap: 12px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  gap: 12px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 7px;
  overflow-x: auto;
  padding: 14px;
  border-radius: 10px;
  background: white;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.row select {
  width: 170px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.list {
  max-height: 220px;
  overflow-y: auto;
}
.list > * {
  padding: 7px 0;
  border-top: 1px solid #e7e5e4;
}
.list .buttons {
  margin-top: 6px;
}
.error {
  color: #a61b1b;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 4px 10px 4px 0;
  text-align: left;
}
thead {
  color: #57534e;
  font-size: 12px;
}
tbody tr {
  border-top: 1px solid #e7e5e4;
}
td input[type='number'] {
  width: 66px;
}
td input[name='digits'] {
  width: 90px;
}
.badge {
  padding: 3px 8px;
  border-radius: 10px;
  background: #f4f2f0;
  font-size: 12px;
  font-weight: 600;
}
.badge.locked {
  background: #dcf2e3;
  color: #166534;
}
.badge.unlocked {
  background: #ffe7b8;
  color: #7a4100;
}
