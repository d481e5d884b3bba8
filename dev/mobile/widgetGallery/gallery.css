* {
  box-sizing: border-box;
}
body {
  margin: 0;
  font: 13px/1.2 Inter_400Regular;
}
main {
  display: inline-block;
}
.sheet {
  display: grid;
  gap: 16px;
  padding: 20px;
  color: white;
  background: linear-gradient(160deg, #587ca6, #2c3a58);
}
.state {
  display: flex;
  align-items: center;
  gap: 16px;
}
.state > span {
  width: 80px;
}
.ios-widget {
  display: grid;
  grid-template: 100% / 100%;
  overflow: hidden;
}
.line,
.lines {
  max-width: 100%;
  min-width: 0;
  overflow: hidden;
}
.line {
  white-space: nowrap;
  text-overflow: ellipsis;
}
.lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
.overlap,
.ZStackView {
  display: grid;
  grid-template: 100% / 100%;
}
.overlap > *,
.ZStackView > * {
  grid-area: 1 / 1;
}
.HStackView,
.VStackView {
  display: flex;
  max-width: 100%;
  min-width: 0;
}
.VStackView {
  flex-direction: column;
}
.bar {
  display: flex;
  width: 100%;
  overflow: hidden;
  border-radius: 4px;
  background: #78788033;
}
.bar > div {
  border-radius: 4px;
}
