version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production-excludes-dev:
          files: ['!$test', '!**/backend/dev/**', '!**/databasetest/*.go', '!**/servertest/*.go']
          deny:
            - pkg: snagline/dev
              desc: only tests and dev/ may import from dev/
        features-exclude-http:
          files: ['**/backend/internal/**', '!$test', '!**/httpapi/*.go', '!**/server/*.go']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: feature packages take a context.Context and know nothing of Gin
            - pkg: snagline/internal/httpapi
              desc: httpapi imports the feature packages, never the reverse
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
