openapi: 3.1.0
info:
  title: Tillerlog rice estimation
  version: 1.0.0
servers:
  - url: https://rice.example/v1
paths:
  /estimate:
    post:
      summary: Estimate yield or biomass from one photo of a rice canopy
      description: The path is yours to choose. Reply in full within 30 seconds, without a redirect.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, photo]
              properties:
                kind: { enum: [yield, biomass] }
                photo:
                  description: An upright JPEG of at most 2,048 px, from 80–90 cm above the canopy.
                  contentMediaType: image/jpeg
      responses:
        '200':
          description: The estimate, in the unit of the requested kind.
          content:
            application/json:
              schema:
                type: object
                required: [value, unit]
                properties:
                  confidence: { enum: [low, medium, high, null] }
                  modelVersion: { type: [string, 'null'], maxLength: 100 }
                oneOf:
                  - title: yield
                    properties:
                      value: { type: number, minimum: 0, maximum: 25 }
                      unit: { const: t/ha }
                  - title: biomass
                    properties:
                      value: { type: number, minimum: 0, maximum: 5000 }
                      unit: { const: g/m² }
              example: { value: 5.4, unit: t/ha, confidence: medium, modelVersion: '2026.1' }
        '422':
          description: The photo does not show a rice canopy.
          content:
            application/json:
              schema:
                type: object
                required: [code]
                properties:
                  code: { const: NOT_RICE }
        '429':
          description: The service is busy. The user is told to try again later.
        4XX:
          description: The service refuses the request.
        5XX:
          description: The service is unavailable. The user is told to try again later.
