body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  background: #3a393e;
  color: #fff;
  font:
    14px system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 24px);
  border: 0;
  border-radius: 40px;
}
form {
  display: grid;
  gap: 12px;
  width: 260px;
  padding-bottom: 24px;
}
h1,
h2 {
  margin: 8px 0 0;
  font-size: 15px;
}
label {
  display: flex;
  gap: 8px;
  align-items: center;
}
select {
  margin-left: auto;
}
output {
  overflow-wrap: anywhere;
}
@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
}
