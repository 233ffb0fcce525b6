"""Turns the glyph positions of a PDF into chart text. `chart.extract_chart` is the entry point.

Coordinates are in points, with y pointing down. A constant that ends in `_EM` is a multiple of
the font size.
"""
