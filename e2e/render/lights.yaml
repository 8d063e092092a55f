views:
  - title: Hall
    path: hall
    type: sections
    sections:
      - type: grid
        cards:
          - type: heading
            heading: Předsíň
          - type: tile
            entity: light.ceiling_lights
            name: Ceiling
          - type: tile
            entity: light.kitchen_lights
            name: Only at night
            visibility:
              - condition: state
                entity: light.kitchen_lights
                state: never
          - type: custom:unheard-of-card
  - title: Cellar
    subview: true
    type: sections
    sections:
      - type: grid
        cards:
          - type: tile
            entity: light.kitchen_lights
            name: Stairs
