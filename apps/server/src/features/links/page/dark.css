:root {
  color-scheme: dark;
  --page: #040908;
  --card: #0a110f;
  --text: #e2e8f0;
  --hint: #94a3b8;
  --green: #4ade80;
  --amber: #fbbf24;
  --red: #f2b8b5;
  --blue: #60a5fa;
  --violet: #c4b5fd;
  --rule: #334155;
  --muted: #1a2421;
}
