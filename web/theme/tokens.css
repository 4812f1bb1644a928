/* Every colour, size and type style of the site. The desktop layout starts at a width of 900px. */
:root {
  --primary: #2563eb;
  --on-primary: #ffffff;
  --primary-tint: #eff6ff;
  --background: #ffffff;
  --surface: #f9fafb;
  --card: #ffffff;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --control-border: #8b93a1;
  --heading: #1f2937;
  --body: #374151;
  /* Too light for --fill and the tints; use --body there. */
  --secondary: #6b7280;
  --secondary-on-fill: #636b79;
  --disabled: #9ca3af;
  --inverse: #1f2937;
  --on-inverse: #ffffff;
  --star: #f59e0b;
  --media: #000000;
  --on-media: #ffffff;
  --scrim: rgb(17 24 39 / 50%);
  --success: #047857;
  --success-tint: #ecfdf5;
  --warning: #b45309;
  --warning-tint: #fffbeb;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
  --neutral: #4b5563;
  --indigo: #4f46e5;
  --indigo-tint: #eef2ff;
  --blue: #1d4ed8;
  --blue-tint: #dbeafe;
  --violet: #6d28d9;
  --violet-tint: #efebfe;
  --pink: #be185d;
  --pink-tint: #fcebf5;
  --amber: #b45309;
  --amber-tint: #fef3c7;
  --shadow: 0 1px 2px rgb(17 24 39 / 5%), 0 8px 24px rgb(17 24 39 / 6%);

  --font-family: 'Inter Variable', system-ui, sans-serif;
  --text-display: 700 2.25rem/1.2 var(--font-family);
  --text-title: 700 1.5rem/1.3 var(--font-family);
  --text-section: 600 1.125rem/1.4 var(--font-family);
  --text-row: 600 1rem/1.4 var(--font-family);
  --text-body: 400 1rem/1.5 var(--font-family);
  --text-label: 600 0.875rem/1.45 var(--font-family);
  --text-detail: 400 0.875rem/1.45 var(--font-family);
  --text-caption: 400 0.75rem/1.4 var(--font-family);

  --space-1: 4px;
  --space-2: 8px;
  --space-3: 12px;
  --space-4: 16px;
  --space-5: 20px;
  --space-6: 24px;
  --space-8: 32px;
  --space-12: 48px;
  --gutter: 24px;
  --touch-target: 44px;
  --page-width: 1080px;
  --narrow-width: 480px;
  --aside-width: 360px;

  --radius-small: 8px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-sheet: 20px;
  --radius-full: 999px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #93c5fd;
    --on-primary: #172554;
    --primary-tint: #172b4b;
    --background: #0b1017;
    --surface: #111720;
    --card: #171e29;
    --fill: #222b38;
    --border: #2b3544;
    --control-border: #6b7280;
    --heading: #f9fafb;
    --body: #d1d5db;
    --secondary: #9ca3af;
    --secondary-on-fill: #9ca3af;
    --disabled: #6b7280;
    --inverse: #374151;
    --star: #fbbf24;
    --scrim: rgb(0 0 0 / 65%);
    --success: #6ee7b7;
    --success-tint: #10322b;
    --warning: #fcd34d;
    --warning-tint: #352a14;
    --danger: #fca5a5;
    --danger-tint: #3b1c21;
    --neutral: #d1d5db;
    --indigo: #a5b4fc;
    --indigo-tint: #23264d;
    --blue: #93c5fd;
    --blue-tint: #1e3a66;
    --violet: #c4b5fd;
    --violet-tint: #2c224d;
    --pink: #f9a8d4;
    --pink-tint: #3d1d35;
    --amber: #fcd34d;
    --amber-tint: #3f3113;
    --shadow: 0 8px 24px rgb(0 0 0 / 40%);
  }
}

/* `data-tone` gives an element a foreground and the tint behind it. */
[data-tone='primary'] {
  --tone: var(--primary);
  --tone-tint: var(--primary-tint);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

[data-tone='neutral'] {
  --tone: var(--neutral);
  --tone-tint: var(--fill);
}

[data-tone='indigo'] {
  --tone: var(--indigo);
  --tone-tint: var(--indigo-tint);
}

[data-tone='blue'] {
  --tone: var(--blue);
  --tone-tint: var(--blue-tint);
}

[data-tone='violet'] {
  --tone: var(--violet);
  --tone-tint: var(--violet-tint);
}

[data-tone='pink'] {
  --tone: var(--pink);
  --tone-tint: var(--pink-tint);
}

[data-tone='amber'] {
  --tone: var(--amber);
  --tone-tint: var(--amber-tint);
}
