/** Each folder of `src` imports only from those before it. */
const LAYERS = ["lib", "services", "stores", "actions", "hooks", "components", "screens"];
/** Each folder of `src/lib` imports only from those before it, types included. */
const LIB_FOLDERS = [
  "music",
  "model",
  "language",
  "chordpro",
  "chart",
  "layout",
  "fingering",
  "stage",
  "print",
  "transfer",
  "songbook",
  "editing",
];

const NOT_PURE = {
  group: [
    "@/themes/**",
    "@/locales/**",
    "@/i18n",
    "react",
    "react-*",
    "react-native/**",
    "expo",
    "expo-*",
    "@react-*/**",
  ],
  message: "lib is pure TypeScript: no React, device, theme or locale.",
};

/** A phone's JavaScript engine lacks these parts of ES2023. `tsconfig.json` refuses later built-ins. */
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "RelativeTimeFormat" },
].map((member) => ({ ...member, message: "Hermes does not have it." }));

function foldersAfter(folder, order, alias) {
  const later = order.slice(order.indexOf(folder) + 1);
  return {
    group: later.flatMap((name) => [`${alias}/${name}/**`, `**/../${name}/**`]),
    message: `A folder imports only from those before it: ${order.join(", ")}.`,
  };
}

function forbidImports(folder, patterns) {
  const rule = ["error", { patterns: patterns.filter(({ group }) => group.length > 0) }];
  return { files: [`${folder}/**`], rules: { "no-restricted-imports": rule } };
}

function layerRule(layer) {
  return forbidImports(`src/${layer}`, [foldersAfter(layer, LAYERS, "@")]);
}

function libRule(folder) {
  return forbidImports(`src/lib/${folder}`, [
    NOT_PURE,
    foldersAfter("lib", LAYERS, "@"),
    foldersAfter(folder, LIB_FOLDERS, "@/lib"),
  ]);
}

export default {
  plugins: ["typescript", "react", "import", "jest", "oxc", "unicorn"],
  categories: { correctness: "error" },
  ignorePatterns: ["node_modules", ".expo", "dist", "ios", "android"],
  rules: {
    "import/no-cycle": "error",
    "react/rules-of-hooks": "error",
    "react/exhaustive-deps": "error",
    "typescript/no-explicit-any": "error",
    "typescript/consistent-type-imports": "error",
    "typescript/explicit-function-return-type": ["error", { allowExpressions: true }],
    "react/jsx-no-literals": [
      "error",
      {
        noStrings: true,
        ignoreProps: true,
        restrictedAttributes: [
          "label",
          "title",
          "hint",
          "detail",
          "caption",
          "message",
          "action",
          "error",
          "placeholder",
          "aria-label",
          "accessibilityLabel",
          "accessibilityHint",
        ],
      },
    ],
    eqeqeq: "error",
    "max-lines": ["error", { max: 320 }],
    "import/no-duplicates": "error",
    "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
  },
  overrides: [
    ...LAYERS.slice(1).map(layerRule),
    ...LIB_FOLDERS.map(libRule),
    {
      files: ["**/__tests__/**", "e2e/**", "*.js"],
      rules: {
        "typescript/explicit-function-return-type": "off",
        "react/jsx-no-literals": "off",
        "no-restricted-imports": "off",
        "max-lines": "off",
      },
    },
  ],
};
