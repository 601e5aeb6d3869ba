package: apigen
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
  # allOf becomes struct embedding, so Place is mapped once for every schema that extends it.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # Tags of openapi.yaml that have no generated handler, one a line.
  exclude-tags:
    - callback
    - live
