packages:
  - apps/*
  - packages/*
  - locales
  - tooling
  - e2e
nodeLinker: hoisted
engineStrict: true
onlyBuiltDependencies: [esbuild]
overrides:
  # sax 2 needs Node 22.
  sax: ^1.4.1
  "@react-native/metro-config": 0.86.3
