packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
verifyDepsBeforeRun: false
overrides:
  # Later versions break NativeWind's native compiler.
  lightningcss: 1.30.1
allowBuilds:
  esbuild: true
