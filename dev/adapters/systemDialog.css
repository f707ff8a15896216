.system-dialog {
  width: 272px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: #2b313b;
  color: #ece7dc;
  font:
    14px/19px IBMPlexSans_400Regular,
    sans-serif;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(20 24 30 / 50%);
}

.system-dialog h2 {
  margin: 20px 20px 4px;
  font:
    17px/22px IBMPlexSans_600SemiBold,
    sans-serif;
}

.system-dialog p {
  margin: 0 20px 18px;
}

.system-dialog button {
  width: 100%;
  height: 46px;
  border: 0;
  border-top: 1px solid #454d5a;
  outline: none;
  background: none;
  color: #9fc2e6;
  font: inherit;
  font-size: 16px;
  cursor: pointer;
}
