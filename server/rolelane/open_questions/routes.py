from rolelane.blueprint import Blueprint

blueprint = Blueprint("open_questions", __name__)
