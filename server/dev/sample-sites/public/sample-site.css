* {
  box-sizing: border-box;
}
body {
  --brand: #0b5d4e;
  margin: 0;
  background: #fff;
  color: #1c2321;
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body.publisher {
  --brand: #7a1f2b;
  background: #fffaf3;
  font:
    18px/1.6 Georgia,
    serif;
}
header {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 20px;
  background: var(--brand);
  color: #fff;
}
main,
footer {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 20px;
}
footer {
  border-top: 1px solid #d9dedc;
}
h1 {
  margin: 4px 0 8px;
  font-size: 26px;
  line-height: 1.2;
}
h2 {
  margin: 0;
  font-size: 19px;
}
li {
  margin-bottom: 12px;
}
.eyebrow {
  margin: 0;
  color: var(--brand);
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.secondary,
footer {
  margin-block: 4px;
  color: #56615d;
  font-size: 14px;
}
.block-link {
  display: inline-block;
  padding: 10px 0;
  color: var(--brand);
  font-weight: 600;
}
form {
  display: grid;
  margin-top: 8px;
  padding-top: 20px;
  border-top: 1px solid #d9dedc;
}
label {
  margin: 16px 0 4px;
  font-weight: 600;
}
input,
textarea,
button {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid #7d8884;
  border-radius: 4px;
  font: inherit;
}
button {
  margin-top: 24px;
  border: 0;
  background: var(--brand);
  color: #fff;
  font-weight: 700;
}
