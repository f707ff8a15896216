"""Identifiers of the artwork that a letter can use. Stored letters refer to them, so none is ever removed."""

from enum import StrEnum


class Paper(StrEnum):
    CREAM = "cream"
    RULED = "ruled"
    AIRMAIL = "airmail"
    BLOSSOM = "blossom"
    KRAFT = "kraft"


class Stamp(StrEnum):
    SUNSET = "sunset"
    MOON = "moon"
    LIGHTHOUSE = "lighthouse"
    PLUM = "plum"
    WAXWING = "waxwing"
    KITE = "kite"
    LANTERN = "lantern"
    WHALE = "whale"
    TEAPOT = "teapot"
    TRAIN = "train"


class Sticker(StrEnum):
    HEART = "heart"
    STAR = "star"
    SUN = "sun"
    MOON = "moon"
    CLOUD = "cloud"
    RAINBOW = "rainbow"
    BLOSSOM = "blossom"
    GINKGO = "ginkgo"
    BERRIES = "berries"
    BIRD = "bird"
    CAT = "cat"
    TEACUP = "teacup"
    CAKE = "cake"
    BALLOON = "balloon"
    DUMPLING = "dumpling"
    LANTERN = "lantern"
    PLANE = "plane"
    HOUSE = "house"
