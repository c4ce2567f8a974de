from rolelane.blueprint import Blueprint

blueprint = Blueprint("answers", __name__)
