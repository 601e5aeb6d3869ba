/* These colours, and the icons in cuisines.svg, are those of the app's lib/theme/cuisineStyles.ts. */

[data-cuisine='italian'] {
  --cuisine: #15803d;
}

[data-cuisine='japanese'] {
  --cuisine: #dc2626;
}

[data-cuisine='indian'] {
  --cuisine: #b45309;
}

[data-cuisine='mexican'] {
  --cuisine: #0f766e;
}

[data-cuisine='thai'] {
  --cuisine: #be185d;
}

[data-cuisine='korean'] {
  --cuisine: #4338ca;
}

[data-cuisine='turkish'] {
  --cuisine: #9f1239;
}

[data-cuisine='lebanese'] {
  --cuisine: #c2410c;
}

[data-cuisine='mediterranean'] {
  --cuisine: #0e7490;
}

[data-cuisine='chinese'] {
  --cuisine: #991b1b;
}

[data-cuisine='vietnamese'] {
  --cuisine: #4d7c0f;
}

[data-cuisine='indonesian'] {
  --cuisine: #7c2d12;
}

[data-cuisine='pakistani'] {
  --cuisine: #14532d;
}

[data-cuisine='persian'] {
  --cuisine: #a21caf;
}

[data-cuisine='middle_eastern'] {
  --cuisine: #8a6a12;
}

[data-cuisine='moroccan'] {
  --cuisine: #701a75;
}

[data-cuisine='african'] {
  --cuisine: #5c4a1e;
}

[data-cuisine='greek'] {
  --cuisine: #0369a1;
}

[data-cuisine='french'] {
  --cuisine: #1d4ed8;
}

[data-cuisine='spanish'] {
  --cuisine: #e11d48;
}

[data-cuisine='american'] {
  --cuisine: #1e3a8a;
}

[data-cuisine='brazilian'] {
  --cuisine: #3f6212;
}

[data-cuisine='caribbean'] {
  --cuisine: #047857;
}

[data-cuisine='other'] {
  --cuisine: #57617a;
}
