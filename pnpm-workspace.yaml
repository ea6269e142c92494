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
  # Android drops a shared text file, and copies every other on the main thread.
  expo-share-intent@9.0.0: patches/expo-share-intent@9.0.0.patch
  # Android leaks two threads a connection; iOS has a race, and crashes on a quick reset.
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket.patch
  # On Android, one search that fails to start makes all later ones fail.
  react-native-zeroconf@0.14.0: patches/react-native-zeroconf.patch
