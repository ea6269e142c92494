packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
verifyDepsBeforeRun: false
overrides:
  # Later versions break NativeWind's native compiler.
  lightningcss: 1.30.1
allowBuilds:
  "@parcel/watcher": false
  esbuild: true
patchedDependencies:
  # Android drops a shared text file, taking it for a message.
  expo-share-intent@9.0.0: patches/expo-share-intent@9.0.0.patch
  # Android leaks two threads a connection; iOS crashes on a peer that resets at once.
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket.patch
