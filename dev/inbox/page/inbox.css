body {
  max-width: 1000px;
  padding-block: 32px;
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: start;
}
header {
  flex: 1 1 240px;
  display: grid;
  gap: 12px;
}
main {
  flex: 3 1 420px;
  min-width: 0;
}
[hidden] {
  display: none;
}
dt {
  font-weight: 700;
  user-select: all;
}
dd {
  margin-bottom: 10px;
  font-size: 13px;
  color: var(--mutedText);
}
iframe {
  width: 100%;
  border: 1px solid var(--raisedHigh);
  border-radius: 16px;
  box-sizing: content-box;
}
summary {
  color: var(--actionText);
  cursor: pointer;
}
pre {
  white-space: pre-wrap;
}
.email {
  --tone: var(--actionText);
}
.whatsapp {
  --tone: var(--success);
}
.push {
  --tone: var(--selection);
}
.chat-bubble {
  max-width: 380px;
  border-radius: 0 12px 12px;
  background: #202c33;
}
.chat-bubble p {
  padding: 10px 14px;
  white-space: pre-line;
}
.chat-bubble button {
  width: 100%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid #ffffff1f;
  background: none;
  color: #53bdeb;
  font: inherit;
  cursor: pointer;
}
.push-notification {
  max-width: 380px;
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--recessed);
}
