version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - godox
    - gosec
    - intrange
    - modernize
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files:
            - '${config-path}/cmd/**'
            - '${config-path}/internal/**'
            - '${config-path}/migrations/**'
            - '!$test'
          deny:
            - pkg: sumac/dev
              desc: production code must build with dev/ deleted
            - pkg: sumac/internal/database/databasetest
              desc: only tests create databases
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Stand-ins and tests use seeded random numbers, fixed secrets and local files.
      - path: (^dev/|_test\.go$)
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [sumac]
